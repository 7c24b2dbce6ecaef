import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { burnsInView, type BurnGroup, type MapBurn } from '@wildfire-map/core/cells/burnedPiece';
import { WORLD } from '@wildfire-map/core/geo';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListHeading } from '@/components/mapTab/ListHeading';
import { SPACE } from '@/constants/theme';
import { useBurnedAreas } from '@/hooks/useBurnedAreas';
import { useFormat } from '@/hooks/useFormat';
import { useListEnd } from '@/hooks/useListEnd';
import { useRefresh } from '@/hooks/useRefresh';
import type { MapView } from '@/map-page/bridge/pageMessage';
import { BurnedNotes } from './BurnedNotes';
import { BurnedRow } from './BurnedRow';

/** The burned areas in view, largest first. */
export function BurnedList({ view }: { view: MapView }) {
  const { t } = useTranslation();
  const format = useFormat();
  const paddingBottom = useListEnd();
  const { refresh, refreshing } = useRefresh();
  const list = useRef<FlashListRef<MapBurn | BurnGroup>>(null);
  const { pieces, box, ...health } = useBurnedAreas();
  const rows = useMemo(() => burnsInView(pieces, box), [pieces, box]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [view.zoom]);

  const count = rows.reduce((sum, row) => sum + ('count' in row ? row.count : 1), 0);
  // A group at the edge of the view may hold burns from just outside it.
  const isExact = box === WORLD || count === rows.length;
  const kind = health.problem || health.loading ? 'atLeast' : isExact ? 'count' : 'about';
  const notes = <BurnedNotes health={health} isEmpty={!count} />;

  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={({ item }) => <BurnedRow row={item} />}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={refresh}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          <ListHeading
            title={count ? t(`burned.list.${kind}`, { count, number: format.number(count) }) : t('burned.layer')}
            subtitle={t(box === WORLD ? 'burned.list.worldwide' : 'burned.list.inView')}
            view={box === WORLD ? null : view}
          />
          {(!health.trusted || !count) && <View style={styles.notes}>{notes}</View>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ notes: { padding: SPACE.lg } });
