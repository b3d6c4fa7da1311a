import type { Reference } from '@expense-approval/core/contracts/reference';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { ComponentType, ReactNode } from 'react';
import { FormFrame } from '@/components/frames/FormFrame';
import { Redirect } from '@/components/frames/Redirect';
import { type Loadable, QueryPlaceholder } from '@/components/frames/QueryPlaceholder';
import { useOpenedDraft } from '@/hooks/forms/useOpenedDraft';
import { useI18n } from '@/hooks/wording/useI18n';
import { useReference } from '@/hooks/reference/useReference';
import type { DraftHandle } from '@/services/drafts/handle';
import type { ValuesOf } from '@/services/drafts/values/values';
import { listLink, requestLink } from '@/services/links';
import { isNotFound } from '@/services/request-cache';

export interface FormProps<Type extends RequestType, History> {
  handle: DraftHandle<Type>;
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
  const { handle, source, uneditableId } = useOpenedDraft(type, () =>
    isLoaded ? blank(reference, history) : undefined,
  );

  if (uneditableId) return <Redirect to={requestLink({ type, id: uneditableId })} />;
  // The browser's history can lead to a draft that has been deleted.
  if (!handle && isNotFound(source.error)) return <Redirect to={listLink(type)} />;
  if (isLoaded && handle) return <Form handle={handle} reference={reference} history={history} />;
  const awaited: Loadable[] = [referenceQuery, historyQuery];
  return (
    <FormFrame title={t(`requests.${type as RequestType}.one`)} parent={listLink(type)}>
      <QueryPlaceholder query={awaited.find((query) => query.data === undefined) ?? source} />
    </FormFrame>
  );
}
