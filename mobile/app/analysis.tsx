export { AnalysisScreen as default } from "@/components/advisor/AnalysisScreen";
