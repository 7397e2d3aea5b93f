import { loadRecogniser } from "../recognition/recogniser";
import { taskHandler } from "./task";

export default taskHandler(await loadRecogniser());
