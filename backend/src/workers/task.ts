import { ApiError, type ErrorCode, type Point } from "@island/shared";
import type { Recogniser, Recognition } from "../recognition/recogniser";

export interface RecognitionTask {
  image: Uint8Array;
  corners: Point[];
}

/** An error loses its class on the way between threads, so a refusal travels as data. */
export type TaskOutcome = Recognition | { status: "refused"; code: ErrorCode; message: string };

/** Null asks only whether the worker is ready. */
export type TaskHandler = (task: RecognitionTask | null) => Promise<TaskOutcome | null>;

export function taskHandler(recognise: Recogniser): TaskHandler {
  return async (task) => {
    try {
      return task && (await recognise(task.image, task.corners));
    } catch (error) {
      if (error instanceof ApiError) return { status: "refused", code: error.code, message: error.message };
      throw error;
    }
  };
}
