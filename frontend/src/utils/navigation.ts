import { router, type Href } from "expo-router";

let accountStackDepth = 0;

export function setAccountStackDepth(depth: number): void {
  accountStackDepth = depth;
}

export function dismissStackedScreens(): void {
  // `canDismiss` is false until the first navigation, even when a link has opened a screen above the tabs.
  if (router.canDismiss() || accountStackDepth > 1) router.dismissAll();
}

/** A screen opened by a link or a reload has no history, so it goes to `fallback`. */
export function navigateBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Closes every stacked screen and shows a tab. */
export function navigateToTab(href: Href): void {
  dismissStackedScreens();
  router.navigate(href);
}
