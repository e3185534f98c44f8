import { useEffect, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

function createFieldChain() {
  const inputs = new Map<string, TextInput | null>();
  let order: readonly string[] = [];
  return {
    setOrder(names: readonly string[]) {
      order = names;
    },
    focus: (name: string) => inputs.get(name)?.focus(),
    /** Props for the input called `name`. */
    link: (name: string) => ({
      ref: (input: TextInput | null) => void inputs.set(name, input),

      returnKeyType: 'next' as const,
      submitBehavior: 'submit' as const,
      blurOnSubmit: false,
      onSubmitEditing() {
        const next = order.slice(order.indexOf(name) + 1).find((later) => inputs.get(later));
        if (next) inputs.get(next)?.focus();
        else Keyboard.dismiss();
      },
    }),
  };
}

export type FieldChain = ReturnType<typeof createFieldChain>;

/** Lets the keyboard's Next key move through a form's fields in `order`, skipping those not shown. */
export function useFieldChain(order: readonly string[]): FieldChain {
  const [chain] = useState(createFieldChain);
  useEffect(() => chain.setOrder(order), [chain, order]);
  return chain;
}
