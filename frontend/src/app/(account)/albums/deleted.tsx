export { DeletedAlbumsScreen as default } from "@/components/albums/bin/DeletedAlbumsScreen";
