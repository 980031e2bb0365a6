import { embeddedTemplate } from './databases';

export default async function setup() {
  await embeddedTemplate();
}
