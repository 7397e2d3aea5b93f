export { CorrectionScreen as default } from "@/components/scan/CorrectionScreen";
