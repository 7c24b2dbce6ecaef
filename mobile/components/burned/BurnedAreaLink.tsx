import { burnAt } from '@wildfire-map/core/cells/burnedPiece';
import type { LatLon } from '@wildfire-map/core/geo';
import { cellAt, MAX_CELL_ZOOM } from '@wildfire-map/core/grid';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ColorSquare } from '@/components/ui/ColorSquare';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBurnWords } from '@/hooks/useBurnWords';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useFormat } from '@/hooks/useFormat';
import { openSheet, type MapSheet } from '@/hooks/useMapStore';
import { burnedCellCall } from '@/services/burnedCalls';

/** Leads to the burned area around a point. It is found on the phone, so the backend learns only the smallest cell. */
export function BurnedAreaLink({ at: { lat, lon }, from }: { at: LatLon; from: MapSheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useBurnWords();
  const cell = useMemo(() => cellAt(lat, lon, MAX_CELL_ZOOM), [lat, lon]);
  const { data } = useCachedQuery(burnedCellCall(cell));
  const burn = useMemo(() => data && burnAt(cell, data, { lat, lon }), [cell, data, lat, lon]);
  if (!burn) return null;
  return (
    <Touchable testID="burned-link" onPress={() => openSheet({ kind: 'burned', burn, at: { lat, lon }, from })}>
      <Card style={styles.row}>
        <ColorSquare {...words.square(burn.burnDate)} icon="draw-polygon" />
        <View style={styles.texts}>
          <Text variant="strong">{t('burned.link')}</Text>
          <Text variant="secondary" color="muted">
            {`${format.date(burn.burnDate)} · ${words.size(burn.areaHa)}`}
          </Text>
        </View>
        <Icon name="chevron-right" size={13} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, texts: { flex: 1 } });
