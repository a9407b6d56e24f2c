import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../../shared/hooks';
import { useMovementPicture } from '../api/pictures';
import { PictureFrame } from './PictureFrame';

interface Props {
  /** Null keeps the place for a picture that may still come. */
  movementId: string | null;
  barrierName: string;
}

/** Nothing for a role that may not see pictures. */
export function MovementPicture(props: Props): ReactElement | null {
  return useCan('seePictures') ? <Kept {...props} /> : null;
}

function Kept({ movementId, barrierName }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const { data, isError, isFetching } = useMovementPicture(movementId);
  return (
    <PictureFrame
      heightShare={0.225}
      uri={isError ? undefined : data}
      label={t('picture.ofMovement', { name: barrierName })}
      absence={t(isFetching ? 'picture.loading' : 'picture.none')}
    />
  );
}
