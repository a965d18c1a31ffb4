import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirmDiscard} from './useConfirm';

/**
 * Asks before a screen with unsaved changes is left. The `actions` (a form, a
 * delete) may leave it unasked while they run.
 */
export const useLeaveGuard = (
  dirty: boolean,
  ...actions: {isRunning(): boolean}[]
): void => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(dirty, async ({data}) => {
    if (
      actions.some(action => action.isRunning()) ||
      (await confirmDiscard())
    ) {
      navigation.dispatch(data.action);
    }
  });
};
