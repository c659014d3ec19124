export type BaseMapService = object;
