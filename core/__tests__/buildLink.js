export function buildLink(fields) {
  return {
    id: fields.keyword,
    url: 'https://docs.example.test',
    urlTemplate: null,
    title: '-',
    description: null,
    tagIds: [],
    creatorId: 'someone',
    pinned: false,
    locked: false,
    useCount: 0,
    ...fields,
  };
}

export function listKeywords(links) {
  return links.map((link) => link.keyword);
}
