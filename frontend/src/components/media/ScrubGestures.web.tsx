import { useRef, type PointerEvent, type ReactNode } from "react";

import { DRAG_START_DISTANCE, type ScrubGesturesProps } from "./scrubGestureConfig";

function getTrackX(event: PointerEvent): number {
  return event.clientX - event.currentTarget.getBoundingClientRect().left;
}

export function ScrubGestures({ onDrag, onSelect, children }: ScrubGesturesProps): ReactNode {
  const press = useRef<{ startX: number; isDragging: boolean }>(undefined);

  function handlePointerDown(event: PointerEvent): void {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    press.current = { startX: event.clientX, isDragging: false };
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!press.current) return;
    if (Math.abs(event.clientX - press.current.startX) > DRAG_START_DISTANCE) press.current.isDragging = true;
    if (!press.current.isDragging) return;
    // This tells an enclosing message row that the drag is not a swipe.
    event.preventDefault();
    onDrag(getTrackX(event));
  }

  function endPress(): void {
    press.current = undefined;
    onDrag(undefined);
  }

  return (
    <div
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={(event) => press.current && onSelect(getTrackX(event))}
      onLostPointerCapture={endPress}
      style={{ display: "flex", flex: 1, minWidth: 0, touchAction: "pan-y", userSelect: "none" }}
    >
      {children}
    </div>
  );
}
