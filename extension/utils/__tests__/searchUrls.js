/** A search for go/wiki on each engine, as browsers spell it. */
export const GO_SEARCH_URLS = [
  'https://www.google.com/search?q=go%2Fwiki&oq=go%2Fwiki&sourceid=chrome&ie=UTF-8',
  'https://www.google.com/search?client=firefox-b-m&q=go%2Fwiki',
  'https://www.google.com/search?q=Go/wiki+&ie=UTF-8&client=safari',
  'https://www.bing.com/search?q=go%2fwiki&form=QBLH',
  'https://duckduckgo.com/?t=ffab&q=go%2Fwiki',
  'https://search.yahoo.com/search?p=go%2Fwiki&fr=iphone',
  'https://uk.search.yahoo.com/yhs/search?p=go%2Fwiki',
  'https://www.ecosia.org/search?q=go%2Fwiki',
  'https://search.brave.com/search?q=go%2Fwiki&source=desktop',
  'https://kagi.com/search?q=go%2Fwiki',
  'https://www.qwant.com/?q=go%2Fwiki&client=brz-moz',
  'https://www.startpage.com/sp/search?query=go%2Fwiki',
  'https://www.startpage.com/do/dsearch?q=go%2Fwiki',
];

export const OTHER_SEARCH_URLS = [
  'https://www.google.com/search?q=go',
  'https://www.google.com/search?q=go%2F',
  'https://www.google.com/search?q=go+wiki',
  'https://www.google.com/search?q=go%2Fno-go+decision',
  'https://www.google.com/search?q=go%2Fast%20package',
  'https://www.google.com/search?q=what+is+go%2Fwiki',
  'https://www.google.com/search?q=cargo%2Fwiki',
  'https://www.google.com/search?q=%22go%2Fwiki%22',
  'https://www.google.com/search?q=weather&oq=go%2Fwiki',
  'https://www.google.com/search?q=weather#&q=go%2Fwiki',
  'https://www.google.com/maps/search?q=go%2Fwiki',
  'https://search.example.test/search?q=go%2Fwiki',
];
