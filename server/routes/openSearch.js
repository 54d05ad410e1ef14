import { isValidKeyword, stripGoPrefix } from '@hopword/core';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { readCredentials } from '../middleware/authentication.js';
import { sendRedirect } from './redirects.js';

const DESCRIPTION_TYPE = 'application/opensearchdescription+xml';
const SUGGESTIONS_TYPE = 'application/x-suggestions+json';

function renderDescription(publicUrl) {
  const origin = escapeHtml(publicUrl);
  return `<?xml version="1.0" encoding="UTF-8"?>
<OpenSearchDescription xmlns="http://a9.com/-/spec/opensearch/1.1/">
  <ShortName>Hopword</ShortName>
  <Description>Open your team's go links</Description>
  <InputEncoding>UTF-8</InputEncoding>
  <Url type="text/html" method="get" template="${origin}/search?q={searchTerms}"/>
  <Url type="${SUGGESTIONS_TYPE}" template="${origin}/search/suggestions?q={searchTerms}"/>
  <Url type="${DESCRIPTION_TYPE}" rel="self" template="${origin}/opensearch.xml"/>
</OpenSearchDescription>
`;
}

function getSearchText(request) {
  const { q } = request.query;
  return typeof q === 'string' ? q : '';
}

export function createOpenSearchRouter({ settings, keywordResolver }) {
  const router = Router();

  router.get('/opensearch.xml', (_request, response) => {
    response.type(DESCRIPTION_TYPE).send(renderDescription(settings.publicUrl));
  });

  router.get('/search', (request, response) => {
    sendRedirect(response, `/go/${stripGoPrefix(getSearchText(request))}`);
  });

  router.get('/search/suggestions', async (request, response) => {
    const searchText = getSearchText(request);
    const keyword = stripGoPrefix(searchText).toLowerCase();
    const token = readCredentials(request)?.token;
    const links =
      token && isValidKeyword(keyword)
        ? await keywordResolver.suggestLinks({ token, keyword })
        : [];
    response
      .type(SUGGESTIONS_TYPE)
      .json([
        searchText,
        links.map((link) => link.keyword),
        links.map((link) => link.title),
        links.map((link) => `${settings.publicUrl}/go/${link.keyword}`),
      ]);
  });

  return router;
}
