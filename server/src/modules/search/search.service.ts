import type { RequestContext } from '../../context.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { listAnimals } from '../animals/animal-list.service.ts';
import { listCases } from '../cases/case-views.service.ts';
import { listPeople } from '../people/people.service.ts';
import { assertPermission, hasPermission, type Permission } from '../users/permissions.ts';
import {
  searchTypeSchema,
  type SearchQuery,
  type SearchResult,
  type SearchResults,
  type SearchType,
} from './search.schemas.ts';

const PREVIEW_LIMIT = 5;

type SourceQuery = PageQuery & { search: string };

interface SearchSource {
  permission: Permission;
  findMatches(context: RequestContext, query: SourceQuery): Page<SearchResult>;
}

function omitEmpty(values: (string | null | undefined)[]): string[] {
  return values.flatMap((value) => (value ? [value] : []));
}

function findAnimals(context: RequestContext, query: SourceQuery): Page<SearchResult> {
  const { items, nextCursor } = listAnimals(context, query);
  return {
    nextCursor,
    items: items.map((animal) => ({
      id: animal.id,
      type: 'animal',
      title: animal.displayName,
      details: omitEmpty([animal.name && animal.shortId, animal.breed, animal.kennel?.code]),
      animal,
      animalStatus: animal.status,
    })),
  };
}

function findPeople(context: RequestContext, query: SourceQuery): Page<SearchResult> {
  const { items, nextCursor } = listPeople(context, query);
  return {
    nextCursor,
    items: items.map(({ id, name, phone, email }) => ({
      id,
      type: 'person',
      title: name,
      details: omitEmpty([phone ?? email]),
    })),
  };
}

function findCases(context: RequestContext, query: SourceQuery): Page<SearchResult> {
  const { items, nextCursor } = listCases(context, query);
  return {
    nextCursor,
    items: items.map(({ id, title, number, location }) => ({
      id,
      type: 'case',
      title,
      details: omitEmpty([number, location]),
    })),
  };
}

const SEARCH_SOURCES: Record<SearchType, SearchSource> = {
  animal: { permission: 'animals:read', findMatches: findAnimals },
  person: { permission: 'people:read', findMatches: findPeople },
  case: { permission: 'cases:read', findMatches: findCases },
};

export function searchRecords(context: RequestContext, { type, ...query }: SearchQuery): SearchResults {
  if (type) assertPermission(context, SEARCH_SOURCES[type].permission);
  const permittedTypes = searchTypeSchema.options.filter((name) =>
    hasPermission(context, SEARCH_SOURCES[name].permission),
  );
  const results: SearchResults = { items: [], nextCursor: null, permittedTypes, truncatedTypes: [] };
  if (!query.search) return results;
  if (type) return { ...results, ...SEARCH_SOURCES[type].findMatches(context, query) };

  for (const name of permittedTypes) {
    const page = SEARCH_SOURCES[name].findMatches(context, { search: query.search, limit: PREVIEW_LIMIT });
    results.items.push(...page.items);
    if (page.nextCursor) results.truncatedTypes.push(name);
  }
  return results;
}
