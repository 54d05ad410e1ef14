import { useLibrary, useLibraryState, useSimilarLinks } from '@hopword/client/react';
import { mdiArrowRight } from '@mdi/js';
import {
  Banner,
  Button,
  Card,
  CardList,
  CardRow,
  Keyword,
  LinkTile,
} from '../../../components/index.js';
import { useLinkOpener } from '../../../hooks/useLinkOpener.js';

export function UnknownKeywordNotice({ keyword }) {
  const library = useLibrary();
  const { getAddress } = useLinkOpener();
  const similarLinks = useSimilarLinks(keyword);
  const isInUse = useLibraryState(() => Boolean(library.findLinkByKeyword(keyword)));
  return (
    <>
      <Banner>
        go/{keyword} {isInUse ? 'is already a go link' : "doesn't exist yet"}
      </Banner>
      {similarLinks.length > 0 && (
        <Card title="Did you mean">
          <CardList>
            {similarLinks.map((link) => (
              <CardRow
                key={link.id}
                leading={<LinkTile link={link} />}
                label={<Keyword keyword={link.keyword} />}
                caption={link.title}
              >
                <Button
                  isCompact
                  icon={mdiArrowRight}
                  href={getAddress(link.keyword)}
                  aria-label={`Open go/${link.keyword}`}
                >
                  Open
                </Button>
              </CardRow>
            ))}
          </CardList>
        </Card>
      )}
    </>
  );
}
