export { HandEntryScreen as default } from "@/components/scan/HandEntryScreen";
