import { uploadPickedFiles } from "@/services/albums/uploads";

test("files beyond the outbox's limit are refused with a notice, and the others are queued", () => {
  const outbox = Object.fromEntries(Array.from({ length: 1499 }, (_, sequence) => [sequence, { sequence }]));
  const account = {
    userId: "user",
    store: { getState: () => ({ outbox }) },
    outbox: { enqueueEntry: jest.fn() },
    showNotice: jest.fn(),
  };
  const files = ["a", "b", "c"].map((name) => ({ name, kind: "image", sizeBytes: 1 }));

  uploadPickedFiles(account, { id: "album", name: "Us", visibility: "private" }, files);

  expect(account.outbox.enqueueEntry.mock.calls.map(([, , options]) => options.files)).toEqual([[files[0]]]);
  expect(account.showNotice).toHaveBeenCalledWith(
    "Up to 1,500 uploads can wait at once. Add the last 2 files when these have finished.",
  );
});
