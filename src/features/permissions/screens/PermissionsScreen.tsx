import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, Tabs } from '../../../shared/components';
import { PANEL_WIDTH } from '../../../shared/constants/theme';
import {
  useCan,
  useOpenRecord,
  useScreenWidth,
  useSiteName,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { HubsBehind } from '../../outage';
import { useFollowBlocks } from '../api/blocks';
import { usePermissionCount } from '../api/permissions';
import { useProfileList } from '../api/profiles';
import { BlockDialog } from '../components/BlockDialog';
import { BlocksTab } from '../components/BlocksTab';
import { ExpectedTab } from '../components/ExpectedTab';
import { HoldersTab } from '../components/HoldersTab';
import { ListActions } from '../components/ListActions';
import { PermissionSheet } from '../components/PermissionSheet';
import { ProfileSheet } from '../components/ProfileSheet';
import { ProfilesTab } from '../components/ProfilesTab';
import { useHolderFilter } from '../hooks/useHolderFilter';

const TABS = ['holders', 'expected', 'profiles', 'blocks'] as const;
/** With less room, the header's actions are icons. */
const LABELLED_FROM = 860;
/** With less, as beside a panel on a tablet, they would break up the title. */
const ACTIONS_FROM = 320;

export function PermissionsScreen(
  props: ScreenProps<'Permissions'>,
): ReactElement {
  const { navigation, route } = props;
  const { t } = useTranslation('permissions');
  const tab = TABS.find(each => each === route.params?.tab) ?? 'holders';
  const holders = useHolderFilter(props);
  const count = usePermissionCount(holders.filter);
  const profiles = useProfileList().data?.items;
  const open = useOpenRecord(tab === 'profiles' ? profiles : undefined);
  const room = useScreenWidth() - (open.id ? PANEL_WIDTH : 0);
  const siteName = useSiteName();
  const [blocking, setBlocking] = useState(false);
  const mayAdd = useCan(tab === 'blocks' ? 'block' : 'managePermissions');
  useFollowBlocks();

  const add = {
    holders: {
      label: t('addPermission'),
      onPress: () => navigation.navigate('PermissionForm'),
    },
    expected: {
      label: t('visitors:add'),
      onPress: () => navigation.navigate('VisitorForm'),
    },
    profiles: {
      label: t('profiles:add'),
      onPress: () => navigation.navigate('ProfileForm'),
    },
    blocks: { label: t('blocks:add'), onPress: () => setBlocking(true) },
  }[tab];

  function detail(id: string): ReactElement | undefined {
    if (tab !== 'profiles')
      return <PermissionSheet id={id} onClose={open.close} />;
    const profile = profiles?.find(each => each.id === id);
    return (
      profile && (
        <ProfileSheet
          profile={profile}
          onClose={open.close}
          onShowHolders={() => {
            holders.setSearch('');
            navigation.replaceParams({ profileId: id });
          }}
        />
      )
    );
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={
        tab === 'holders' && count !== undefined
          ? `${t('count', { count })} · ${siteName}`
          : siteName
      }
      add={mayAdd ? add : undefined}
      actions={
        tab === 'holders' &&
        room >= ACTIONS_FROM && (
          <ListActions
            filter={holders.filter}
            labelled={room >= LABELLED_FROM}
          />
        )
      }
      open={open}
      renderDetail={detail}
    >
      <Tabs
        tabs={TABS.map(value => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={next =>
          navigation.setParams({
            tab: next === 'holders' ? undefined : next,
            openId: undefined,
          })
        }
      />
      <HubsBehind />
      {tab === 'holders' && <HoldersTab holders={holders} open={open} />}
      {tab === 'expected' && <ExpectedTab open={open} />}
      {tab === 'profiles' && <ProfilesTab open={open} />}
      {tab === 'blocks' && <BlocksTab />}
      {blocking && <BlockDialog onClose={() => setBlocking(false)} />}
    </ListScreen>
  );
}
