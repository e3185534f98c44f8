import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import { layout } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

type Answer = boolean | undefined;

const useQuestion = create<{ open?: Question & { answer: (given: Answer) => void } }>(() => ({}));

/** For a question whose two buttons both go ahead. Resolves undefined if it is closed without an answer. */
export function ask(question: Question): Promise<Answer> {
  // The keyboard would cover the buttons.
  Keyboard.dismiss();
  useQuestion.getState().open?.answer(undefined);
  return new Promise((resolve) => {
    const answer = (given: Answer) => {
      useQuestion.setState({ open: undefined });
      resolve(given);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

/** Resolves true only if the user confirms. */
export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question)) === true;
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet title={open.title} onClose={() => open.answer(undefined)}>
      <Text>{open.message}</Text>
      <View style={[layout.wrap, styles.actions]}>
        <Button
          kind="plain"
          label={open.cancel ?? t('common.cancel')}
          onPress={() => open.answer(false)}
          testID="confirm-no"
        />
        <Button
          kind={open.destructive ? 'destructive' : 'primary'}
          label={open.confirm}
          onPress={() => open.answer(true)}
          testID="confirm-yes"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
