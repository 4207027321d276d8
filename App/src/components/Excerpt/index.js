export { Excerpt } from './Excerpt';
