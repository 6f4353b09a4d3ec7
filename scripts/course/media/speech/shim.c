/* shim VOICE...: a long-lived bridge to the HTS engine and LAME. It decides nothing; engine.ts drives it.

   A request is three uint32 (command, argument, payload bytes) and a payload; a reply is a uint32 length and
   a payload. Any failure ends the process.
     STATES  argument: voice.   In: labels, one a line.                         Out: uint32 frames per state.
     RENDER  argument: voice.   In: float frames per state, then a float pair   Out: float samples.
                                    (log Hz, weight) per frame. Follows STATES.
     ENCODE  argument: kbit/s.  In: float samples from -1 to 1.                 Out: an MP3 file. */
#include <HTS_engine.h>
#include <lame/lame.h>
#include <math.h>
#include <stdint.h>
#include <stdlib.h>
#include <string.h>

enum { STATES, RENDER, ENCODE };
enum { SPECTRUM, PITCH, LOW_PASS };

/* The voices are made for 48 kHz, but an MP3 this small keeps nothing above 8 kHz. Converting their filters
   to 16 kHz before the vocoder runs takes a quarter of the time of converting the samples afterwards. */
enum { RATE = 16000, DECIMATION = 3, FRAME = 80, VOICE_ORDER = 35, ORDER = 30, GRID = 512 };
static const double VOICE_ALPHA = 0.55, ALPHA = 0.42;
static double to_narrow_band[ORDER][VOICE_ORDER];

static void require(int condition, const char *what) {
  if (condition) return;
  fprintf(stderr, "shim: %s failed\n", what);
  exit(1);
}

static void reply(const void *payload, uint32_t bytes) {
  fwrite(&bytes, sizeof bytes, 1, stdout);
  fwrite(payload, 1, bytes, stdout);
  fflush(stdout);
}

static double warp(double frequency, double alpha) {
  return frequency + 2 * atan2(alpha * sin(frequency), 1 - alpha * cos(frequency));
}

/* A mel-cepstrum is the cosine series of a log spectrum on a warped axis, so the conversion is linear. */
static void prepare_conversion(void) {
  for (int point = 0; point < GRID; point++) {
    double narrow = M_PI * (point + 0.5) / GRID;
    double wide = warp(warp(narrow, -ALPHA) / DECIMATION, VOICE_ALPHA);
    for (int to = 0; to < ORDER; to++)
      for (int from = 0; from < VOICE_ORDER; from++)
        to_narrow_band[to][from] += (to ? 2.0 : 1.0) / GRID * cos(to * narrow) * cos(from * wide);
  }
}

static void convert_to_narrow_band(HTS_Engine *engine) {
  HTS_PStream *spectrum = &engine->pss.pstream[SPECTRUM], *low_pass = &engine->pss.pstream[LOW_PASS];
  require(spectrum->vector_length == VOICE_ORDER, "voice order check");
  size_t taps = (low_pass->vector_length - 1) / DECIMATION + 1;
  for (size_t frame = 0; frame < engine->pss.total_frame; frame++) {
    double narrow[ORDER] = {0};
    for (int to = 0; to < ORDER; to++)
      for (int from = 0; from < VOICE_ORDER; from++) narrow[to] += to_narrow_band[to][from] * spectrum->par[frame][from];
    memcpy(spectrum->par[frame], narrow, sizeof narrow);
    for (size_t tap = 0; tap < taps; tap++) low_pass->par[frame][tap] = DECIMATION * low_pass->par[frame][tap * DECIMATION];
  }
  spectrum->vector_length = ORDER;
  low_pass->vector_length = taps;
}

static void states(HTS_Engine *engine, char *text, size_t bytes) {
  char **labels = malloc(bytes * sizeof *labels);
  size_t count = 0;
  for (char *line = strtok(text, "\n"); line; line = strtok(NULL, "\n")) labels[count++] = line;
  require(HTS_Engine_generate_state_sequence_from_strings(engine, labels, count), "reading the labels");
  uint32_t *frames = malloc(engine->sss.total_state * sizeof *frames);
  for (size_t state = 0; state < engine->sss.total_state; state++) frames[state] = engine->sss.duration[state];
  reply(frames, engine->sss.total_state * sizeof *frames);
  free(frames);
  free(labels);
}

static void render(HTS_Engine *engine, const float *values, size_t count) {
  HTS_SStreamSet *sequence = &engine->sss;
  require(count > sequence->total_state, "state count check");
  sequence->total_frame = 0;
  for (size_t state = 0; state < sequence->total_state; state++)
    sequence->total_frame += sequence->duration[state] = (size_t)*values++;
  require(count == sequence->total_state + 2 * sequence->total_frame, "frame count check");
  require(HTS_Engine_generate_parameter_sequence(engine), "generating parameters");

  HTS_PStream *pitch = &engine->pss.pstream[PITCH];
  for (size_t frame = 0, voiced = 0; frame < sequence->total_frame; frame++) {
    if (!pitch->msd_flag[frame]) continue;
    double *log_hz = pitch->par[voiced++];
    *log_hz += (values[2 * frame] - *log_hz) * values[2 * frame + 1];
  }
  convert_to_narrow_band(engine);
  require(HTS_Engine_generate_sample_sequence(engine), "generating samples");

  size_t length = HTS_Engine_get_nsamples(engine);
  float *samples = malloc(length * sizeof *samples);
  for (size_t at = 0; at < length; at++) samples[at] = HTS_Engine_get_generated_speech(engine, at) / 32768;
  reply(samples, length * sizeof *samples);
  free(samples);
}

/* A constant bit rate lets every player work out the length with no header. */
static void encode(int kbps, const float *samples, size_t count) {
  lame_t lame = lame_init();
  lame_set_in_samplerate(lame, RATE);
  lame_set_out_samplerate(lame, RATE);
  lame_set_num_channels(lame, 1);
  lame_set_mode(lame, MONO);
  lame_set_brate(lame, kbps);
  lame_set_bWriteVbrTag(lame, 0);
  require(lame_init_params(lame) >= 0, "starting LAME");
  int room = count * 5 / 4 + 14400;
  unsigned char *mp3 = malloc(room);
  int bytes = lame_encode_buffer_ieee_float(lame, samples, samples, count, mp3, room);
  require(bytes >= 0, "encoding");
  bytes += lame_encode_flush(lame, mp3 + bytes, room - bytes);
  reply(mp3, bytes);
  free(mp3);
  lame_close(lame);
}

int main(int argc, char **argv) {
  HTS_Engine engines[argc];
  for (int voice = 0; voice < argc - 1; voice++) {
    HTS_Engine_initialize(&engines[voice]);
    require(HTS_Engine_load(&engines[voice], &argv[voice + 1], 1), "loading a voice");
    HTS_Engine_set_sampling_frequency(&engines[voice], RATE);
    HTS_Engine_set_fperiod(&engines[voice], FRAME);
    HTS_Engine_set_alpha(&engines[voice], ALPHA);
  }
  prepare_conversion();

  struct { uint32_t command, argument, bytes; } request;
  while (fread(&request, sizeof request, 1, stdin) == 1) {
    void *payload = calloc(request.bytes + 1, 1);
    require(fread(payload, 1, request.bytes, stdin) == request.bytes, "reading a request");
    if (request.command == STATES) states(&engines[request.argument], payload, request.bytes);
    if (request.command == RENDER) render(&engines[request.argument], payload, request.bytes / sizeof(float));
    if (request.command == ENCODE) encode(request.argument, payload, request.bytes / sizeof(float));
    free(payload);
  }
  return 0;
}
