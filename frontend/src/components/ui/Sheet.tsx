import type { ReactNode } from "react";

import type { ModalLayerProps } from "./ModalLayer";
import { Overlay } from "./Overlay";
import { SheetPanel } from "./SheetPanel";

/** A bottom sheet for editing. For a menu or a question, use `chooseOption` or `confirmAction`. */
export function Sheet({ title, children, ...props }: Omit<ModalLayerProps, "label"> & { title: string }): ReactNode {
  return (
    <Overlay {...props} label={title}>
      <SheetPanel title={title} onClose={props.onClose}>
        {children}
      </SheetPanel>
    </Overlay>
  );
}
