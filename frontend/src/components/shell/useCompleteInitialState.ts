import { useNavigationContainerRef } from "expo-router";
import { useEffect } from "react";

/**
 * When the navigators mount in Expo Router's first commit, it keeps the state that it parsed from the URL, which has no
 * route keys. The browser's Back to that state would mount every screen again. One state change replaces it.
 */
export function useCompleteInitialState(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    // The container subscribes to state changes in its own effects, which run after this one.
    const timer = setTimeout(() => navigation.resetRoot(navigation.getRootState()));
    return () => clearTimeout(timer);
  }, [navigation]);
}
