export { AlbumScreen as default } from "@/components/albums/detail/AlbumScreen";
