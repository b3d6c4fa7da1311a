import type { Reference } from '@expense-approval/core/contracts/reference';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { ComponentType, ReactNode } from 'react';
import { FormFrame } from '@/components/frames/FormFrame';
import { Redirect } from '@/components/frames/Redirect';
import { type Loadable, Unloaded } from '@/components/frames/Unloaded';
import { useOpenedDraft } from '@/hooks/forms/useOpenedDraft';
import { useI18n } from '@/hooks/useI18n';
import { useReference } from '@/hooks/useReference';
import type { Draft } from '@/services/drafts/draft';
import type { ValuesOf } from '@/services/drafts/values';
import { listLink, requestLink } from '@/services/links';

export interface FormProps<Type extends RequestType, History> {
  opened: Draft<Type>;
  reference: Reference;
  /** The applicant's other requests, which the rules count too. */
  history: History;
}

interface Props<Type extends RequestType, History> {
  type: Type;
  history: Loadable<History>;
  /** A new form's values, or undefined to wait for fresher history. */
  blank(reference: Reference, history: History): ValuesOf[Type] | undefined;
  form: ComponentType<FormProps<Type, History>>;
}

/** Shows a form once its draft and everything that its live check reads are at hand. */
export function FormLoader<Type extends RequestType, History>({
  type,
  history: historyQuery,
  blank,
  form: Form,
}: Props<Type, History>): ReactNode {
  const { t } = useI18n();
  const referenceQuery = useReference();
  const reference = referenceQuery.data;
  const history = historyQuery.data;
  const isLoaded = reference !== undefined && history !== undefined;
  const { draft, source, settledId } = useOpenedDraft(type, () =>
    isLoaded ? blank(reference, history) : undefined,
  );

  if (settledId) return <Redirect to={requestLink({ type, id: settledId })} />;
  if (isLoaded && draft) return <Form opened={draft} reference={reference} history={history} />;
  const awaited: Loadable[] = [referenceQuery, historyQuery];
  return (
    <FormFrame title={t(`requests.${type as RequestType}.one`)} parent={listLink(type)}>
      <Unloaded query={awaited.find((query) => query.data === undefined) ?? source} />
    </FormFrame>
  );
}
