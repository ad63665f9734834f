import type { ReactNode } from "react";

import { DialogHost } from "./DialogHost";
import { ModalLayer, type ModalLayerProps } from "./ModalLayer";
import { ToastHost } from "./ToastHost";

/** A full-screen layer with its own dialog and toast hosts: the root's would be drawn underneath it. */
export function Overlay({ children, ...props }: ModalLayerProps): ReactNode {
  return (
    <ModalLayer {...props}>
      {children}
      {props.visible && <DialogHost />}
      {props.visible && <ToastHost defaultPosition="top" />}
    </ModalLayer>
  );
}
