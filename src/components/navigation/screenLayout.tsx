import { useLingui } from '@lingui/react';
import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
}

/** Text is translated as it is drawn, so a change of language draws the screen afresh. */
function InCurrentLanguage({ children }: Props) {
  return <Fragment key={useLingui().i18n.locale}>{children}</Fragment>;
}

// A browser leaves covered tabs in the page, where the Tab key would still reach them.
function TabScene({ children }: Props) {
  return (
    <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:[content-visibility:hidden]'}>
      <InCurrentLanguage>{children}</InCurrentLanguage>
    </View>
  );
}

export const tabScreenLayout = ({ children }: Props) => <TabScene>{children}</TabScene>;
