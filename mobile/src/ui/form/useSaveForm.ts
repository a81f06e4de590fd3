import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@wagelight/core/refusal';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useClose } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/context';
import { describeFailure } from '../../store/toasts';
import { announce } from '../announce';
import { useDiscardGuard } from './useDiscardGuard';

interface SaveFormOptions<Typed, Clean> {
  schema: z.ZodType<Clean, Typed>;
  initial: NoInfer<Typed>;
  /** A `Refusal` is shown beside its field. Resolving to false keeps the form open. */
  save: (values: Clean) => unknown;
}

export type SaveForm<Typed extends FieldValues, Clean> = UseFormReturn<Typed, unknown, Clean> & {
  submit: () => Promise<void>;
  /** Closes without asking, as after deleting what the form was editing. */
  leave: () => void;
  /** A refusal that belongs to no one field. */
  problem: string | undefined;
};

/** A form that closes its screen once saved, and keeps what was typed when refused. */
export function useSaveForm<Typed extends FieldValues, Clean>({
  schema,
  initial,
  save,
}: SaveFormOptions<Typed, Clean>): SaveForm<Typed, Clean> {
  const { haptics } = useServices();
  const close = useClose();
  const form = useForm<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
    mode: 'onTouched',
  });
  const liftGuard = useDiscardGuard(form.formState.isDirty);

  const leave = (): void => {
    liftGuard();
    close();
  };

  const refuse = (message: unknown): void => {
    haptics.play('error');
    if (typeof message === 'string') announce(message);
  };

  const submit = form.handleSubmit(
    async values => {
      try {
        if ((await save(values)) !== false) leave();
      } catch (error) {
        const message = describeFailure(error);
        const field =
          error instanceof Refusal && error.field !== undefined && error.field in initial
            ? (error.field as FieldPath<Typed>)
            : 'root';
        form.setError(field, { message }, { shouldFocus: true });
        refuse(message);
      }
    },
    errors => refuse(Object.values(errors)[0]?.message),
  );

  return { ...form, submit: () => submit(), leave, problem: form.formState.errors.root?.message };
}
