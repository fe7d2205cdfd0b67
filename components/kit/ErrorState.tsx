import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = "That didn’t load",
  message = "Nothing is lost. Give it another try.",
  onRetry,
}: ErrorStateProps) {
  const retry = <Button label="Try again" icon="refresh" small onPress={() => onRetry()} />;
  return <EmptyState mood="attention" title={title} message={message} action={retry} />;
}
