import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, spacing, Text, useColors, useFontScale } from '../../design';
import type { ScamCheck } from '../../scam';
import { describeCheck } from './describeCheck';

const MIN_TEXT_WIDTH = 150;
const RING_SIZE = 84;
const STROKE_WIDTH = 8;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function VerdictCard({ check }: { check: ScamCheck }): ReactElement {
  const colors = useColors();
  const { tone, title, summary } = describeCheck(check);
  // A low score would read as safe when only the links were checked.
  const isScoreKnown = check.isWordingChecked || check.verdict !== 'safe';
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={isScoreKnown ? `Risk score ${check.score} of 100` : 'Risk not known'}
        style={styles.ring}
      >
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
          <Circle {...RING} stroke={colors.surfaceRaised} />
          {isScoreKnown && (
            <Circle
              {...RING}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * check.score) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
        <Text variant="title" font="bold" maxFontSizeMultiplier={1.2}>
          {isScoreKnown ? check.score : '?'}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} style={styles.unit}>
          risk
        </Text>
      </View>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }]}>
        <Text role="heading" variant="title" color={tone}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {summary}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -spacing.xs },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
