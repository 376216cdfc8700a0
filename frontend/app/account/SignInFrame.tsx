import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, createThemedStyles, SIZE, SPACE, type IconName } from '../../constants';
import { AppText, BrandMark, HStack, Icon, TitleBar, VStack } from '../../src/components';
import type { TextKey } from '../../src/i18n';
import { useLayoutSize } from '../../src/lib';

/** Keeps the button below the focused field above the keyboard too. */
const FOCUSED_FIELD_MARGIN = 120;

const HIGHLIGHTS: { icon: IconName; textKey: TextKey }[] = [
  { icon: 'material:truck-outline', textKey: 'account.brand.chain' },
  { icon: 'cloud-offline-outline', textKey: 'account.brand.offline' },
  { icon: 'lock-closed-outline', textKey: 'account.brand.privacy' },
];

function BrandPanel({ isTablet }: { isTablet: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const alignment = isTablet ? 'flex-start' : 'center';
  return (
    <VStack gap="xxl" justify="center" style={isTablet ? styles.tabletBrand : styles.phoneBrand}>
      <VStack align={alignment}>
        <View style={styles.logoRing}>
          <BrandMark size={isTablet ? 76 : 56} />
        </View>
        <VStack gap="none" align={alignment}>
          <AppText variant="display" color="onBrand">
            {t('common.appName')}
          </AppText>
          <AppText variant="bodyLarge" color="onBrandSecondary">
            {t('account.brand.tagline')}
          </AppText>
        </VStack>
      </VStack>
      {isTablet && (
        <VStack gap="lg">
          {HIGHLIGHTS.map(({ icon, textKey }) => (
            <HStack key={textKey} gap="md">
              <View style={styles.highlightIcon}>
                <Icon name={icon} size={22} color="onBrandSecondary" />
              </View>
              <AppText color="onBrand" style={styles.fill}>
                {t(textKey)}
              </AppText>
            </HStack>
          ))}
        </VStack>
      )}
    </VStack>
  );
}

interface SignInFrameProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the signed-out screens: the brand above the form on a phone, and beside it on a tablet. */
export function SignInFrame({ title, subtitle, children }: SignInFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useLayoutSize() !== 'phone';
  const panelStyle = isTablet
    ? [styles.tabletPanel, { marginBottom: SPACE.xl + insets.bottom }]
    : [styles.phonePanel, { paddingBottom: insets.bottom }];
  return (
    <View
      style={[styles.frame, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <StatusBar style="light" />
      <View style={styles.ornaments}>
        <View style={[styles.circle, isTablet ? styles.tabletUpperCircle : styles.phoneUpperCircle]} />
        <View style={[styles.circle, isTablet ? styles.tabletLowerCircle : styles.phoneLowerCircle]} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.growing}
      >
        <View style={[styles.growing, isTablet && styles.columns]}>
          <BrandPanel isTablet={isTablet} />
          <View style={panelStyle}>
            <TitleBar title={title} />
            <VStack gap="lg" style={styles.form}>
              <AppText color="textSecondary">{subtitle}</AppText>
              {children}
            </VStack>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.brand },
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACE.xxl,
    paddingHorizontal: SPACE.xxl,
  },
  ornaments: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: CORNER.full,
    backgroundColor: palette.brandOrnament,
  },
  phoneUpperCircle: { width: 220, top: -90, right: -90 },
  phoneLowerCircle: { width: 170, top: 120, left: -90 },
  tabletUpperCircle: { width: 620, top: -220, right: -160 },
  tabletLowerCircle: { width: 480, bottom: -280, left: -140 },
  phoneBrand: { padding: SPACE.xl },
  tabletBrand: { flex: 3, maxWidth: 380, paddingVertical: SPACE.xl },
  logoRing: {
    padding: SPACE.sm,
    borderRadius: CORNER.full,
    borderWidth: 2,
    borderColor: palette.onBrandSecondary,
    backgroundColor: palette.brand,
  },
  highlightIcon: { padding: SPACE.sm, borderRadius: CORNER.md, backgroundColor: palette.brandOrnament },
  phonePanel: {
    flexGrow: 1,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderTopLeftRadius: CORNER.xxl,
    borderTopRightRadius: CORNER.xxl,
    backgroundColor: palette.surface,
  },
  tabletPanel: {
    flex: 4,
    maxWidth: SIZE.dialogMaxWidth,
    marginTop: SPACE.xl,
    padding: SPACE.lg,
    borderRadius: CORNER.xxl,
    backgroundColor: palette.surface,
  },
  form: { marginTop: -SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
