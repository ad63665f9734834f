import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import { registerDialogPresenter, type DialogRequest } from "@/services/dialogs";

import { ConfirmationBody } from "./ConfirmationBody";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { ModalLayer } from "./ModalLayer";
import { SheetPanel } from "./SheetPanel";

interface DialogState {
  request: DialogRequest;
  isVisible: boolean;
  answer?: unknown;
}

/** Presents the sheets of `confirmAction` and `chooseOption`. */
export function DialogHost(): ReactNode {
  const [dialog, setDialog] = useState<DialogState>();
  const cancelCurrentDialog = useEffectEvent(() => dialog?.request.resolve(undefined));

  useEffect(() => {
    const unregister = registerDialogPresenter((request) => {
      cancelCurrentDialog();
      setDialog({ request, isVisible: true });
    });
    return () => {
      unregister();
      cancelCurrentDialog();
    };
  }, []);

  if (!dialog) return null;
  const { request, isVisible, answer } = dialog;
  const { content } = request;
  const closeWith = (value: unknown): void => setDialog({ request, isVisible: false, answer: value });

  return (
    <ModalLayer
      label={content.title}
      visible={isVisible}
      onClose={() => closeWith(undefined)}
      onDismissed={() => request.resolve(answer)}
    >
      <SheetPanel title={content.title} onClose={() => closeWith(undefined)}>
        {"options" in content ? (
          <ListGroup>
            {content.options.map(({ value, ...rowProps }, index) => (
              <ListRow key={index} {...rowProps} trailing={null} onPress={() => closeWith(value)} />
            ))}
          </ListGroup>
        ) : (
          <ConfirmationBody confirmation={content} onAnswer={closeWith} />
        )}
      </SheetPanel>
    </ModalLayer>
  );
}
