import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerOpenSheet } from '@/store/openSheets';
import { color, MOTION_MS, radius } from '@/theme/tokens';

import { InsideSheet } from './Input';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Scrolls to the end whenever the content is resized, which keeps the last button visible. */
  anchorToEnd?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const ANIMATION = { duration: MOTION_MS };

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.4}
    accessibilityLabel={t`Dismiss`}
    accessibilityHint=""
  />
);

const Surface = ({ style }: BottomSheetBackgroundProps) => (
  <View
    style={[
      style,
      { backgroundColor: color.card, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    ]}
  />
);

const Grip = () => <View className="my-2 h-1 w-10 self-center rounded-full bg-key" />;

function OpenSheet({ title, subtitle, anchorToEnd, onClose, children }: Props) {
  const modal = useRef<BottomSheetModal>(null);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const mounted = useRef(false);
  const insets = useSafeAreaInsets();
  // The content is drawn at the root of the app, and reads inside it still need to know their screen.
  const navigation = use(NavigationContext);
  const close = useEffectEvent(onClose);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    const sheet = modal.current;
    mounted.current = true;
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      mounted.current = false;
      sheet?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => mounted.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + 12}
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={false}
      // A factor above 0 adds padding below the window, which a focused field can scroll into view.
      overDragResistanceFactor={0}
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      handleComponent={Grip}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => {
          if (anchorToEnd) scrollView.current?.scrollToEnd({ animated: false });
        }}
      >
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
            </View>
            <RoundButton icon="close" tone="muted" label={t`Close`} onPress={onClose} />
          </View>
          <NavigationContext value={navigation}>
            <InsideSheet value>{children}</InsideSheet>
          </NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet, open for as long as it is rendered and its screen is in front. */
export function Sheet(props: Props) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}
