import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {useRef} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACE} from '../../constant';
import {useBackButton} from '../../hooks/useBackButton';
import {useConfirmDiscard} from '../../hooks/useConfirm';
import {useInView} from '../../hooks/useInView';
import {useLatest} from '../../hooks/useLatest';
import {themedStyles} from '../../hooks/useTheme';
import {IconButton} from '../Button';
import {Text} from '../Text';
import {Scrim} from './Appear';
import {Overlay} from './Overlay';

const FULL_HEIGHT = ['100%'];
const SLIDE = {duration: 180};

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** The user dismissed it. */
  onClose(): void;
  /** Asks before it is dismissed. */
  dirty?: boolean;
  /** Full height and no scrolling of its own, for content that brings a list. */
  tall?: boolean;
  children: ReactNode;
}

/** Its children are mounted only while it shows. */
export const Sheet = (props: SheetProps): ReactNode =>
  props.visible && <WhileInView {...props} />;

const WhileInView = (props: SheetProps): ReactNode =>
  useInView() && (
    <Overlay>
      <Panel {...props} />
    </Overlay>
  );

const Panel = ({
  title,
  subtitle,
  onClose,
  dirty,
  tall,
  children,
}: SheetProps): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const sheet = useRef<BottomSheet>(null);
  const arrived = useRef(false);
  const closed = useLatest(onClose);

  const dismiss = async (): Promise<void> => {
    if (dirty && !(await confirmDiscard())) {
      return;
    }
    if (arrived.current) {
      sheet.current?.forceClose();
    } else {
      closed();
    }
  };
  useBackButton(dismiss);

  const heading = (
    <View style={styles.heading}>
      <View style={styles.fill}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="close"
        color="muted"
        label={t('common.close')}
        onPress={dismiss}
      />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={styles.fill}>
      {/* A double tap on what opened the sheet lands here, and must not close it. */}
      <Scrim onPress={() => arrived.current && dismiss()} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        topInset={insets.top + SPACE.section}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose={!dirty}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        backgroundComponent={Background}
        handleComponent={Handle}
        onChange={() => (arrived.current = true)}
        onClose={closed}>
        {tall ? (
          <View
            style={[
              styles.fill,
              styles.content,
              {paddingBottom: insets.bottom},
            ]}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                {paddingBottom: insets.bottom + SPACE.gutter},
              ]}>
              {heading}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
};

// The library's own background and handle announce themselves, in English only.
const Background = ({style}: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, useStyles().background]} />
);

const Handle = (): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  fill: {flex: 1},
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  grip: {alignItems: 'center', paddingTop: 10, paddingBottom: 6},
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.fieldBorder,
    opacity: 0.5,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACE.gap,
  },
  content: {paddingHorizontal: SPACE.gutter, gap: SPACE.gap},
}));
