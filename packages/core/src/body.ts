// Per-frame code imports this file as `@sidejudge/core/body`, so it must import no library.

export const LANDMARK_COUNT = 33;

/** Indices into BlazePose's landmarks. Left and right are the lifter's own. */
export const JOINT = {
  nose: 0,
  leftEye: 2,
  rightEye: 5,
  leftEar: 7,
  rightEar: 8,
  leftMouth: 9,
  rightMouth: 10,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftPinky: 17,
  rightPinky: 18,
  leftIndex: 19,
  rightIndex: 20,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
  leftHeel: 29,
  rightHeel: 30,
  leftToe: 31,
  rightToe: 32,
} as const;

export type Point3 = { x: number; y: number; z: number };

/** x and y are fractions of the upright frame's width and height; z is on the scale of x. */
export type Landmark = Point3 & { visibility: number };

export type PoseFrame = {
  tMs: number;
  landmarks: Landmark[];
  /** The same joints in metres from the hips' centre, on the frame's axes. */
  world?: Point3[];
};

/** One person through one video, in time order. Moments without them have no frame. */
export type PoseTrack = { width: number; height: number; frames: PoseFrame[] };
