import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildHiveQrCode } from '../../../domain/hives/hive-label';
import type { Apiary, Hive } from '../../../domain/records/registry';
import { useDevice } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ColorsContext, LIGHT_COLORS } from '../../ui/theme';

const QR_SIZE = 120;

/** Dark on white in both colour schemes, like the printed label, so that its code scans from the screen too. */
export function LabelPreview({ hive, apiary }: { hive: Hive; apiary: Apiary }) {
  const { t } = useTranslation();
  const { moduleCount, path } = buildHiveQrCode(useDevice().serverUrl, hive.id);
  return (
    <View accessible role="img" aria-label={t('labels.preview', { name: hive.name })} style={styles.label}>
      <ColorsContext value={LIGHT_COLORS}>
        <Card>
          <Text variant="display" numberOfLines={1} allowFontScaling={false}>
            {hive.name}
          </Text>
          <Row gap="lg">
            <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
              <Path d={path} fill={LIGHT_COLORS.ink} />
            </Svg>
            <Text variant="heading" numberOfLines={4} allowFontScaling={false} style={styles.apiaryName}>
              {apiary.name}
            </Text>
          </Row>
        </Card>
      </ColorsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: '100%', maxWidth: 328, alignSelf: 'center' },
  apiaryName: { flex: 1 },
});
