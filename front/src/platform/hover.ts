export const CAN_HOVER: boolean = false;
