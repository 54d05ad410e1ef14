import { convertUnixTime } from '../fields/dates.js';
import { NO_TEMPLATE } from '../fields/destination.js';
import { escapeKeyword } from '../fields/keyword.js';
import { splitTagList } from '../fields/tagList.js';
import { convertToText, isRestrictedVisibility } from './sourceRow.js';

const isString = (value) => typeof value === 'string';

function listTagNames(tags) {
  if (isString(tags)) return splitTagList(convertToText(tags));
  return [tags].flat().map((tag) => tag?.name ?? tag);
}

function mapGolinkRecord(record) {
  return {
    keyword: record.Short,
    url: isString(record.Long) ? record.Long.replace(/^\/(?!\/)/, 'http://go/') : record.Long,
    owner: record.Owner,
    createdAt: record.Created,
    updatedAt: record.LastEdit,
    useCount: record.Clicks,
  };
}

const getNamespace = ({ namespace }) => (isString(namespace) && namespace.trim()) || 'go';

/** An organization can rename Trotto's `go`; its most used namespace then stands for it. */
function findDefaultNamespace(records) {
  const counts = new Map();
  for (const namespace of records.map(getNamespace)) {
    counts.set(namespace, (counts.get(namespace) ?? 0) + 1);
  }
  return counts.has('go') ? 'go' : [...counts].sort((first, second) => second[1] - first[1])[0][0];
}

function mapTrottoRecord(record, defaultNamespace) {
  const { shortpath } = record;
  const namespace = getNamespace(record);
  const hasPrefix = namespace !== defaultNamespace && isString(shortpath);
  return {
    keyword: hasPrefix ? `${namespace}/${shortpath}` : shortpath,
    url: record.destination_url,
    owner: record.owner,
    createdAt: record.created,
    updatedAt: record.modified,
    useCount: record.visits_count,
    unlisted: record.unlisted,
  };
}

function mapGoLinksIoRecord(record) {
  return {
    keyword: record.name,
    url: record.url,
    description: record.description,
    tags: listTagNames(record.tags),
    owner: record.user?.email,
    createdAt: convertUnixTime(record.created_at),
    updatedAt: convertUnixTime(record.updated_at),
    useCount: record.redirect_hits?.alltime,
    pinned: record.pinned,
    private: record.private,
    unlisted: record.unlisted,
  };
}

function mapSlashRecord(record) {
  return {
    keyword: record.name,
    url: record.link,
    title: record.title,
    description: record.description,
    tags: listTagNames(record.tags),
    createdAt: record.createdTime,
    updatedAt: record.updatedTime,
    useCount: record.viewCount,
    private: isRestrictedVisibility(record.visibility) || null,
  };
}

function mapHopwordRecord(record) {
  return {
    ...record,
    keyword: isString(record.keyword) ? escapeKeyword(record.keyword) : record.keyword,
    urlTemplate: record.urlTemplate === null ? NO_TEMPLATE : record.urlTemplate,
    tags: listTagNames(record.tags),
  };
}

/**
 * A record belongs to the first mapping whose `identifyingFields` it has. The result of
 * `getContext(records)` is the second argument of `mapRecord`.
 */
export const JSON_MAPPINGS = [
  { identifyingFields: ['Short', 'Long'], mapRecord: mapGolinkRecord },
  {
    identifyingFields: ['shortpath', 'destination_url'],
    mapRecord: mapTrottoRecord,
    getContext: findDefaultNamespace,
  },
  { identifyingFields: ['keyword', 'url'], mapRecord: mapHopwordRecord },
  { identifyingFields: ['name', 'link'], mapRecord: mapSlashRecord },
  { identifyingFields: ['name', 'url'], mapRecord: mapGoLinksIoRecord },
];
