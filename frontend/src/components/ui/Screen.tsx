import { useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AccountContext } from "@/hooks/useAccount";
import { useLayout } from "@/hooks/useLayout";
import { layout } from "@/theme/tokens";

import { Ground } from "./Ground";
import { OfflineBanner } from "./OfflineBanner";

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** The tab bar below already covers the bottom safe area. */
  isTab?: boolean;
}

/** The root of every screen: the ground, safe areas, a centred column and the Offline banner. */
export function Screen({ header, children, isTab }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isSignedIn = useContext(AccountContext) !== null;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: isTab && !isWide ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Ground style={[styles.ground, safeAreaStyle]}>
      <View role="main" style={styles.column}>
        {header}
        {isSignedIn && <OfflineBanner />}
        {children}
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: layout.maxColumnWidth },
});
