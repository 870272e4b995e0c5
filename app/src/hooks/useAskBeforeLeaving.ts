import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../navigation/routes';
import { confirm, type Question } from '../store/overlays';

/** While there is a question, every way of leaving the screen asks it first. */
export function useAskBeforeLeaving(question: Question | false | null): void {
  const navigation = useAppNavigation();
  usePreventRemove(Boolean(question), ({ data }) => {
    if (question) void confirm(question).then((confirmed) => confirmed && navigation.dispatch(data.action));
  });
}
