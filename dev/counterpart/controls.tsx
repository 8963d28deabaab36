import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

export function Panel({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ActionButton({ label, action }: { label: string; action: () => Promise<unknown> }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: action });
  return (
    <>
      <button type="button" disabled={isPending} onClick={() => mutate()}>
        {label}
      </button>
      {error && <span role="alert">{error.message}</span>}
    </>
  );
}

type ActionFormProps = PropsWithChildren<{
  submitLabel: string;
  /** `getValue` reads the control with that `name`. */
  action: (getValue: (name: string) => string) => Promise<unknown>;
}>;

export function ActionForm({ submitLabel, action, children }: ActionFormProps) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (data: FormData) => action((name) => data.get(name) as string),
  });
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        mutate(new FormData(event.currentTarget));
      }}
    >
      {children}
      {error && <p role="alert">{error.message}</p>}
      <button type="submit" disabled={isPending}>
        {submitLabel}
      </button>
    </form>
  );
}

export function StatusTag({ status }: { status: string }) {
  return <span className="tag">{status.replace('_', ' ')}</span>;
}
