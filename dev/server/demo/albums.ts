import { addPhoto, binItem, createAlbum, setMember } from "@moonthread/backend/test/support/albums";
import { DAY_MS, type Album, type AlbumItem } from "@moonthread/core";

import type { DemoSeeder, DemoUser } from "./DemoSeeder";
import { drawPicture, type Picture } from "./pictures";

export const seedAlbums: DemoSeeder = async ({ users: { mei, jun, ana }, setRecordAge }) => {
  let nextSeed = 500;

  /** The last picture is added last, so it becomes the default cover. */
  async function addPhotos(user: DemoUser, album: Album, ageDays: number, pictures: Picture[]): Promise<AlbumItem[]> {
    const photos = await Promise.all(pictures.map((picture) => drawPicture(picture, nextSeed++)));
    setRecordAge(ageDays * DAY_MS);
    const items: AlbumItem[] = [];
    for (const photo of photos) items.push(await addPhoto(user, album, photo));
    return items;
  }

  function createAlbumAt(ageDays: number, ...albumArguments: Parameters<typeof createAlbum>): Promise<Album> {
    setRecordAge(ageDays * DAY_MS);
    return createAlbum(...albumArguments);
  }

  const spring = await createAlbumAt(160, jun, { name: "Spring", visibility: "public", shareWithPartner: true });
  await addPhotos(jun, spring, 150, ["meadow", "blossom", "branch"]);

  const wedding = await createAlbumAt(140, ana, { name: "Ana's birthday" });
  for (const guest of [mei, jun]) await setMember(ana, wedding, guest, "guest");
  await addPhotos(ana, wedding, 138, ["dusk", "cake", "balloons"]);

  const kitchen = await createAlbumAt(135, jun, { name: "Things we cooked", shareWithPartner: true });
  await addPhotos(jun, kitchen, 12, ["tea", "cake", "dumplings"]);

  const nightWalks = await createAlbumAt(130, mei, { name: "Night walks" });
  await addPhotos(mei, nightWalks, 12, ["night", "skyline", "lanterns"]);

  const island = await createAlbumAt(120, mei, { name: "Island summer", visibility: "public" });
  await addPhotos(mei, island, 118, ["harbour", "dunes", "coast"]);
  await addPhotos(mei, island, 116, ["tent", "lighthouse"]);

  const shared = await createAlbumAt(110, mei, { name: "Us", shareWithPartner: true });
  await addPhotos(mei, shared, 64, ["branch", "meadow", "coast"]);
  await addPhotos(jun, shared, 23, ["tent", "tea", "skyline", "balloons", "umbrella", "dumplings"]);
  for (const item of await addPhotos(mei, shared, 6, ["night", "dunes"])) await binItem(mei, item);
  await addPhotos(mei, shared, 1, ["lanterns", "lighthouse", "bench"]);
};
