import { StackActions, useNavigation } from '@react-navigation/native';
import type { HandoverItem } from '../utils/handover';

/** Goes to the screen that can undo an item at one barrier. */
export function useOpenHandoverItem(): (
  item: HandoverItem,
  barrierId: string,
) => void {
  const navigation = useNavigation();
  return (item, barrierId) =>
    item.changedOn === 'SiteMap'
      ? navigation.dispatch(StackActions.popTo('SiteMap', { barrierId }))
      : navigation.navigate('NightAndOutputs', { barrierId });
}
