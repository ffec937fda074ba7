export { CargoTab as default } from '@/screens/cargo-tab/cargo-tab';
