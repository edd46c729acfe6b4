import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "./useTheme";

/** Returns a list's `refreshControl`, which spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors, tones } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={tones.brand.main}
      colors={[tones.brand.main]}
      progressBackgroundColor={colors.card}
    />
  );
}
