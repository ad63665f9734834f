import { api } from "@moonthread/core";

import type { Feature } from "../FeatureRegistry";
import { createAlbum } from "./albumCreation";
import { updateAlbum } from "./albumEditing";
import { getAlbum, listAlbums, listDeletedAlbums, listUserAlbums } from "./albumLists";
import { deleteAlbum, deleteAlbumForever, restoreAlbum } from "./albumRemoval";
import { binItems, deleteItemsForever, restoreItems } from "./bin";
import { getAlbumItem, listAlbumBin, listAlbumItems } from "./itemLists";
import { getMember, listMembers } from "./memberLists";
import { removeMember, setMember } from "./members";
import { publishOwnUploads } from "./publishing";
import { purgeExpiredAlbumContent } from "./purge";
import { addAlbumItem } from "./uploads";

export const registerAlbums: Feature = (registry, context) => {
  registry.addRoute(api.listAlbums, ({ session, query }) => listAlbums(context, session, query.cursor));
  registry.addRoute(api.listDeletedAlbums, ({ session, query }) => listDeletedAlbums(context, session, query.cursor));
  registry.addRoute(api.listUserAlbums, ({ session, params, query }) =>
    listUserAlbums(context, session, params.id, query.cursor),
  );
  registry.addRoute(api.getAlbum, ({ session, params }) => getAlbum(context, session, params.id));
  registry.addRoute(api.createAlbum, ({ session, body }) => createAlbum(context, session, body));
  registry.addRoute(api.updateAlbum, async ({ session, params, body }) => {
    await updateAlbum(context, session, params.id, body);
    return getAlbum(context, session, params.id);
  });
  registry.addRoute(api.publishAlbumUploads, async ({ session, params }) => {
    await publishOwnUploads(context, session, params.id);
    return getAlbum(context, session, params.id);
  });
  registry.addRoute(api.deleteAlbum, ({ session, params }) => deleteAlbum(context, session, params.id));
  registry.addRoute(api.purgeAlbum, ({ session, params }) => deleteAlbumForever(context, session, params.id));
  registry.addRoute(api.restoreAlbum, async ({ session, params }) => {
    await restoreAlbum(context, session, params.id);
    return getAlbum(context, session, params.id);
  });

  registry.addRoute(api.listAlbumItems, ({ session, params, query }) =>
    listAlbumItems(context, session, params.id, query),
  );
  registry.addRoute(api.getAlbumItem, ({ session, params }) =>
    getAlbumItem(context, session, params.id, params.itemId),
  );
  registry.addRoute(api.addAlbumItem, ({ session, params, body }) => addAlbumItem(context, session, params.id, body));

  registry.addRoute(api.listAlbumBin, ({ session, params, query }) =>
    listAlbumBin(context, session, params.id, query.cursor),
  );
  registry.addRoute(api.binAlbumItem, ({ session, params }) => binItems(context, session, params.id, [params.itemId]));
  registry.addRoute(api.binAlbumItems, ({ session, params, body }) =>
    binItems(context, session, params.id, body.itemIds),
  );
  registry.addRoute(api.restoreAlbumItem, async ({ session, params }) => {
    await restoreItems(context, session, params.id, [params.itemId]);
    return getAlbumItem(context, session, params.id, params.itemId);
  });
  registry.addRoute(api.restoreAlbumItems, ({ session, params, body }) =>
    restoreItems(context, session, params.id, body.itemIds),
  );
  registry.addRoute(api.restoreAlbumBin, ({ session, params }) => restoreItems(context, session, params.id));
  registry.addRoute(api.purgeAlbumItems, ({ session, params, body }) =>
    deleteItemsForever(context, session, params.id, body.itemIds),
  );
  registry.addRoute(api.emptyAlbumBin, ({ session, params }) => deleteItemsForever(context, session, params.id));

  registry.addRoute(api.listAlbumMembers, ({ session, params, query }) =>
    listMembers(context, session, params.id, { cursor: query.cursor }),
  );
  registry.addRoute(api.setAlbumMember, async ({ session, params, body }) => {
    await setMember(context, session, { albumId: params.id, userId: params.userId, role: body.role });
    return getMember(context, session, params.id, params.userId);
  });
  registry.addRoute(api.removeAlbumMember, ({ session, params }) =>
    removeMember(context, session, params.id, params.userId),
  );

  registry.addRecurringJob("purge_albums", "20 3 * * *", () => purgeExpiredAlbumContent(context));
};
