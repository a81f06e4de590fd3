import { useInfiniteQuery } from '@tanstack/react-query';
import type { Id } from '@wagelight/core/id';
import { PAGE_SIZE, type PageQuery } from '@wagelight/record/fasting/paging';
import { useEffect, useId, useState, type ReactElement, type Ref } from 'react';
import type { FlatList, ListRenderItem } from 'react-native';
import { useRecord } from '../../data/recordContext';
import { Body } from '../../ui/Body';
import { CardList } from '../../ui/CardList';
import { NotLoaded } from '../../ui/Loaded';

/** How many screens' worth of rows stay drawn. */
const SCREENS_DRAWN = 7;

const keyOf = ({ id }: { id: Id }): Id => id;
const joinPages = <Item,>({ pages }: { pages: Item[][] }): Item[] => pages.flat();

interface PagedListProps<Item> {
  read: PageQuery<Item>;
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  /** Puts the newest at the bottom, as in a chat. */
  inverted?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A list of the record's that reads a page at a time, and draws only the rows near the screen. */
export function PagedList<Item extends { id: Id }>({
  read,
  empty,
  ...list
}: PagedListProps<Item>): ReactElement {
  const record = useRecord();
  const query = useInfiniteQuery({
    queryKey: ['pages', useId()],
    queryFn: ({ pageParam }: { pageParam: { last?: Item } }) =>
      record.read(read, PAGE_SIZE, pageParam.last),
    initialPageParam: { last: undefined },
    getNextPageParam: page => (page.length === PAGE_SIZE ? { last: page.at(-1) } : null),
    select: joinPages<Item>,
  });

  // The list reports its end once, so the wish for more has to outlast a read that is under way.
  const [rowsSeen, setRowsSeen] = useState(0);
  const { data = [], hasNextPage, isFetching, isSuccess, fetchNextPage } = query;
  const needsMore = isSuccess && hasNextPage && !isFetching && rowsSeen >= data.length;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  if (!isSuccess)
    return (
      <Body>
        <NotLoaded query={query} />
      </Body>
    );
  if (data.length === 0) return <Body>{empty}</Body>;
  return (
    <CardList
      {...list}
      data={data}
      keyExtractor={keyOf}
      onEndReached={() => setRowsSeen(data.length)}
      onEndReachedThreshold={3}
      windowSize={SCREENS_DRAWN}
    />
  );
}
