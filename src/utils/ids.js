import uuid from "react-native-uuid";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const newId = () => uuid.v4();

export const isId = (text) => typeof text === "string" && UUID.test(text);
