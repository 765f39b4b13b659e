export { toast, Toaster } from "sonner-native";
