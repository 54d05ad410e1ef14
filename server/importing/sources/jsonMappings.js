import { convertUnixTime } from '../fields/dates.js';
import { NO_TEMPLATE } from '../fields/destination.js';
import { escapeKeyword } from '../fields/keyword.js';
import { splitTagList } from '../fields/tagList.js';
import { isRestrictedVisibility } from './sourceRow.js';

const isString = (value) => typeof value === 'string';

function listTagNames(tags) {
  if (isString(tags)) return splitTagList(tags);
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

function mapTrottoRecord(record) {
  const { namespace, shortpath } = record;
  return {
    // The default namespace is `go`, which every keyword loses; any other becomes a first segment.
    keyword: isString(namespace) && isString(shortpath) ? `${namespace}/${shortpath}` : shortpath,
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

/** A record belongs to the first mapping whose `identifyingFields` it has. */
export const JSON_MAPPINGS = [
  { identifyingFields: ['Short', 'Long'], mapRecord: mapGolinkRecord },
  { identifyingFields: ['shortpath', 'destination_url'], mapRecord: mapTrottoRecord },
  { identifyingFields: ['keyword', 'url'], mapRecord: mapHopwordRecord },
  { identifyingFields: ['name', 'link'], mapRecord: mapSlashRecord },
  { identifyingFields: ['name', 'url'], mapRecord: mapGoLinksIoRecord },
];
