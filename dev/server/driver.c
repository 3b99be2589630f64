/*
 * Runs the static server's lighttpd as the phone does: on a new thread for each start, all in one
 * process. The parent process owns the other end of CONTROL_FD, and each message is one line.
 *
 *   From the parent: "start CONFIG_PATH", "stop"
 *   To the parent:   "launched", "exited", and whatever lighttpd writes to stderr
 */
#include <pthread.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#define CONTROL_FD 3
#define START_PREFIX "start "

int lighttpd_launch(const char *config_path, const char *modules_path, const char *errlog_path,
                    void (*on_launched)(void));
void lighttpd_graceful_shutdown(void);

static void report_launch(void) { dprintf(CONTROL_FD, "launched\n"); }

static void *run_lighttpd(void *config_path) {
  lighttpd_launch(config_path, NULL, NULL, report_launch);
  free(config_path);
  dprintf(CONTROL_FD, "exited\n");
  return NULL;
}

int main(void) {
  FILE *commands = fdopen(CONTROL_FD, "r");
  if (commands == NULL || dup2(CONTROL_FD, STDERR_FILENO) == -1) return EXIT_FAILURE;

  char line[4096];
  while (fgets(line, sizeof line, commands) != NULL) {
    line[strcspn(line, "\n")] = '\0';
    if (strncmp(line, START_PREFIX, strlen(START_PREFIX)) == 0) {
      pthread_t thread;
      char *config_path = strdup(line + strlen(START_PREFIX));
      if (pthread_create(&thread, NULL, run_lighttpd, config_path) != 0) return EXIT_FAILURE;
      pthread_detach(thread);
    } else {
      lighttpd_graceful_shutdown();
    }
  }

  /* The parent has exited, even if by SIGKILL. Returning also ends the lighttpd thread. */
  return EXIT_SUCCESS;
}
