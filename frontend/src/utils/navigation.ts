import { router, type Href } from "expo-router";

/** A screen opened by a link or a reload has no history, so it goes to `fallback`. */
export function navigateBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Closes every stacked screen and shows a tab. */
export function navigateToTab(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
