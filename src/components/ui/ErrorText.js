import { Announced } from "./Announced.js";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";

export const ErrorText = ({ message }) => (
  <Row gap={6} width="100%">
    <Icon name="alert-circle" size={16} hue="red" />
    <Announced role="alert" kind="note" hue="red" message={message} />
  </Row>
);
