import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Glow } from '@/components/ui/Glow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAppFonts } from '@/hooks/useAppFonts';
import { colors, spacing } from '@/theme';

const PHONE_SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const SIDEBAR_WIDTH = 300;
const BEZEL_WIDTH = 10;
const SCREEN_RADIUS = 24;
const FRAME_MARGIN = 2 * (BEZEL_WIDTH + spacing.lg);

/** Shows the app at a phone's size. An iframe gives it the window dimensions of that phone. */
export function PhoneFrame(): ReactNode {
  const areFontsReady = useAppFonts();
  const windowSize = useWindowDimensions();
  const [phoneSize, setPhoneSize] = useState(PHONE_SIZES[1]);
  const [isLandscape, setIsLandscape] = useState(false);
  if (!areFontsReady) return null;

  const width = isLandscape ? phoneSize.height : phoneSize.width;
  const height = isLandscape ? phoneSize.width : phoneSize.height;
  const scale = Math.min(
    1,
    (windowSize.width - SIDEBAR_WIDTH - spacing.xxxl - FRAME_MARGIN) / width,
    (windowSize.height - FRAME_MARGIN) / height,
  );

  return (
    <View style={styles.page}>
      <Glow />
      <View style={styles.sidebar}>
        <AppText role="heading" variant="titleLarge">
          Splitframe
        </AppText>
        <AppText color="onSurfaceSecondary">
          A preview of the phone app. The camera films a sample race, and purchases cost nothing.
        </AppText>
        <SectionLabel>Try it</SectionLabel>
        <AppText color="onSurfaceSecondary">
          Press Record, or press DEV at the top of the phone and load the sample data. Scroll with
          the wheel, and sideways with Shift.
        </AppText>
        <SectionLabel>Phone</SectionLabel>
        <View style={styles.options}>
          {PHONE_SIZES.map((size) => (
            <Chip
              key={size.width}
              label={`${size.width}×${size.height}`}
              isSelected={size === phoneSize}
              onPress={() => setPhoneSize(size)}
            />
          ))}
          <Chip
            label="Landscape"
            icon="phone-landscape-outline"
            isSelected={isLandscape}
            onPress={() => setIsLandscape(!isLandscape)}
          />
        </View>
        <AppText variant="label" color="onSurfaceMuted">
          On a phone, only the camera, video and sheet screens rotate.
        </AppText>
      </View>
      <View style={styles.bezel}>
        <View style={[styles.screen, { width: width * scale, height: height * scale }]}>
          <iframe
            title="Phone screen"
            src="/"
            width={width}
            height={height}
            style={{
              flexShrink: 0,
              border: 0,
              transform: `scale(${scale})`,
              transformOrigin: 'top left',
            }}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    backgroundColor: colors.surface,
  },
  sidebar: { width: SIDEBAR_WIDTH },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  bezel: {
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: colors.surfaceControl,
    boxShadow: `0 0 0 1px ${colors.border}, 0 24px 64px ${colors.scrim}`,
  },
  screen: { borderRadius: SCREEN_RADIUS, overflow: 'hidden' },
});
