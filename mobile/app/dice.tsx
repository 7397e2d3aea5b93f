export { DiceScreen as default } from "@/components/dice/DiceScreen";
