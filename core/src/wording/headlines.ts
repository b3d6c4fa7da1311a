import type { Destination } from '../contracts/assessment';
import type { Headline, RequestHeader } from '../contracts/requests';
import type { RequestType } from '../contracts/vocabulary';
import { matchesSearch } from '../search';
import type { OrganisationWords } from './words';

type Named = { name: string; nameZh?: string | null };
type Subject = Partial<Pick<Headline, 'destinationCityId' | 'destinationName' | 'stops' | 'leaveTypeId'>>;
type Searchable = Headline & Partial<Pick<RequestHeader, 'number' | 'applicant'>>;

export interface HeadlineWords {
  place(place: Destination): string | null;
  /** A trip's cities in order, or a type of leave. */
  subject(request: Subject): string | null;
  /** A trip or a leave request goes by its subject, with its purpose or reason below; a claim by its title. */
  titles(request: Subject & { title: string }): { title: string; subtitle: string };
  dates(request: Pick<Headline, 'startDate' | 'endDate'>): string | null;
  /** Money, or days of leave. */
  quantity(type: RequestType, total: number): string;
  matches(request: Searchable, search: string): boolean;
}

export function headlineWords(words: OrganisationWords): HeadlineWords {
  const { t, nameOf, formatDay, formatDayRange, formatDays, reference, baseMoney } = words;

  function recordsOf({ destinationCityId, destinationName, stops = [], leaveTypeId }: Subject): Named[] {
    if (leaveTypeId) return reference?.leaveTypes.filter(({ id }) => id === leaveTypeId) ?? [];
    return [{ cityId: destinationCityId, destinationName }, ...stops].flatMap<Named>((place) => {
      if (place.cityId) return reference?.cities.find(({ id }) => id === place.cityId) ?? [];
      return place.destinationName ? { name: place.destinationName } : [];
    });
  }

  function subject(request: Subject): string | null {
    return recordsOf(request).map(nameOf).join(' → ') || null;
  }

  return {
    place: ({ cityId, destinationName }) => subject({ destinationCityId: cityId, destinationName }),
    subject,
    titles(request) {
      const title = subject(request);
      return title
        ? { title, subtitle: request.title }
        : { title: request.title || t('requests.list.untitled'), subtitle: '' };
    },
    dates: ({ startDate, endDate }) =>
      startDate && (endDate ? formatDayRange(startDate, endDate) : formatDay(startDate)),
    quantity: (type, total) => (type === 'leave' ? formatDays(total) : baseMoney(total)),
    matches(request, search) {
      if (!search) return true;
      const names = recordsOf(request).flatMap(({ name, nameZh }) => [name, nameZh]);
      const texts = [request.title, request.applicant?.name, ...names];
      return matchesSearch(search, texts, request.number);
    },
  };
}
