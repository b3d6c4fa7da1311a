import { statuses, type RequestType, type Status } from '@expense-approval/core/contracts/vocabulary';
import { memo, useState, type ReactNode } from 'react';
import { ListFrame } from '@/components/frames/ListFrame';
import { NoMatches } from '@/components/frames/NoMatches';
import { Button } from '@/components/kit/buttons/Button';
import { ChipRow } from '@/components/kit/inputs/Chips';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { SearchField } from '@/components/kit/inputs/SearchField';
import type { DraftRow } from '@/hooks/drafts/useDrafts';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRequestRows, type RequestRow } from '@/hooks/requests/useRequestRows';
import { useRouter } from '@/hooks/navigation/useRouter';
import { formLink, requestLink } from '@/services/links';
import { IconNote } from './IconNote';
import { RequestCard } from './RequestCard';
import { WaitingNote } from './WaitingNote';

const typeIcons = { trip: 'airplane', expense: 'receipt-text-outline', leave: 'beach' } as const;

const draftMarks = [
  { mark: 'refused', icon: 'alert-circle-outline', color: 'danger' },
  { mark: 'conflictCopy', icon: 'content-copy', color: 'warning' },
  { mark: 'waiting', icon: 'cloud-upload-outline', color: 'brandText' },
] as const satisfies { mark: keyof DraftRow; icon: string; color: string }[];

const ListRow = memo(function ListRow({ row }: { row: RequestRow }): ReactNode {
  const { t, formatDay, formatMomentDay } = useI18n();
  const words = useHeadlineWords();
  const router = useRouter();
  const { type, id, status, sent, draft } = row;
  const marks = draftMarks.filter(({ mark }) => draft?.[mark]);

  function lastTouched(): string {
    if (draft) return t('requests.list.edited', { day: formatMomentDay(draft.editedAt) });
    if (!sent) return '';
    if (sent.paidOn) return t('payment.paidNote', { day: formatDay(sent.paidOn) });
    const day = formatMomentDay(sent.submittedAt ?? sent.createdAt);
    return t(sent.submittedAt ? 'requests.list.submitted' : 'requests.list.created', { day });
  }

  // The detail shows the server's copy, which lacks what has not been uploaded.
  const opensForm = draft && (status === 'draft' || marks.length > 0);
  return (
    <RequestCard
      {...words.titles(row)}
      quantity={row.total > 0 ? words.quantity(type, sent?.approvedTotal ?? row.total) : ''}
      number={sent?.number}
      date={(type !== 'expense' && words.dates(row)) || lastTouched()}
      status={status}
      overStandard={row.overStandard}
      facts={row}
      question={sent?.question === 'open' ? 'toAnswer' : undefined}
      footer={
        sent?.waitingOn ? (
          <WaitingNote step={sent.waitingOn} />
        ) : (
          marks.length > 0 &&
          marks.map(({ mark, ...look }) => (
            <IconNote key={mark} {...look}>
              {t(`requests.list.${mark}`)}
            </IconNote>
          ))
        )
      }
      onPress={() => router.push(opensForm ? formLink(type, { id }) : requestLink(row))}
    />
  );
});

interface Props {
  type: RequestType;
  /** Goes above the requests, and makes way for a search or filter. */
  intro?: ReactNode;
  refreshIntro?(): unknown;
}

/** The applicant's requests of one type. */
export function RequestList({ type, intro, refreshIntro }: Props): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const [status, setStatus] = useState<Status | null>(null);
  const [search, setSearch] = useState('');
  const { query, rows, isFiltered } = useRequestRows(type, status, search);
  const add = { label: t(`requests.${type}.add`), onPress: () => router.push(formLink(type)) };
  const isEmpty = query.data !== undefined && rows.length === 0 && !isFiltered;

  function clear(): void {
    setStatus(null);
    setSearch('');
  }

  const filters = (
    <>
      <SearchField label={t(`requests.${type}.search`)} value={search} onChangeText={setSearch} />
      <ChipRow
        label={t('requests.list.status')}
        options={[
          { value: null, label: t('common.all') },
          ...statuses.map((value) => ({ value, label: t(`vocabulary.status.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <ListFrame
      title={t(`requests.${type}.list`)}
      count={query.hasNextPage ? `${rows.length}+` : rows.length}
      // Cards above the empty state can push its button out of view.
      add={isEmpty && !intro ? undefined : add}
      // Also over an empty list, since dismissed requests are found only through them.
      filters={filters}
      filterKey={`${status} ${search.trim()}`}
      intro={!isFiltered && intro}
      refreshIntro={refreshIntro}
      query={query}
      items={rows}
      keyOf={({ id }) => id}
      renderItem={(row) => <ListRow row={row} />}
      empty={
        isFiltered ? (
          <NoMatches title={t('requests.list.noMatches')} onClear={clear} />
        ) : (
          <EmptyState
            icon={typeIcons[type]}
            title={t(`requests.${type}.empty`)}
            message={t(`requests.${type}.emptyHint`)}
          >
            {!intro && <Button {...add} />}
          </EmptyState>
        )
      }
    />
  );
}
